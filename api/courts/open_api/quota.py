import time

import redis

from courts.errors import QuotaExceededError, SourceUnavailableError
from courts.source import Priority

WINDOW_SECONDS = 3600
BACKGROUND_QUOTA_FRACTION = 0.8

# Both scripts take the counter as KEYS[1], a call count as ARGV[1] and the counter's lifetime as ARGV[2].
INCREMENT_BELOW_LIMIT_SCRIPT = """
local call_count = tonumber(redis.call('GET', KEYS[1]) or 0)
if call_count >= tonumber(ARGV[1]) then return 0 end
redis.call('SET', KEYS[1], call_count + 1, 'EX', ARGV[2])
return 1
"""
SET_IF_GREATER_SCRIPT = """
if tonumber(ARGV[1]) <= tonumber(redis.call('GET', KEYS[1]) or 0) then return 0 end
redis.call('SET', KEYS[1], ARGV[1], 'EX', ARGV[2])
return 1
"""


class HourlyQuota:
    """Counts Open API calls per clock hour, across all processes."""

    def __init__(self, redis_client: redis.Redis, call_limit: int) -> None:
        self._redis_client = redis_client
        self._call_limit = call_limit

    def reserve_call(self, priority: Priority) -> None:
        """Count a call before it is sent, since the gateway counts failed calls too."""
        fraction = BACKGROUND_QUOTA_FRACTION if priority is Priority.BACKGROUND else 1
        limit = int(self._call_limit * fraction)
        if not self._run_script(INCREMENT_BELOW_LIMIT_SCRIPT, limit):
            raise QuotaExceededError(f"hourly limit={limit} reached for priority={priority.value}")

    def limit_remaining_calls(self, remaining_count: int) -> None:
        """Adopt the gateway's `remaining_count` when it is lower than the counter implies."""
        self._run_script(SET_IF_GREATER_SCRIPT, self._call_limit - remaining_count)

    def _run_script(self, script: str, call_count: int) -> bool:
        key = f"ecourts:quota:{int(time.time()) // WINDOW_SECONDS}"
        try:
            return bool(self._redis_client.register_script(script)(keys=[key], args=[call_count, WINDOW_SECONDS]))
        except redis.RedisError as error:
            raise SourceUnavailableError(f"quota counter failed with {type(error).__name__}") from error
