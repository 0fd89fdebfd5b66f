"""The scheduled jobs that `POST /dev/jobs/:name` runs as of a given instant."""

from collections.abc import Callable
from datetime import datetime

JOBS: dict[str, Callable[[datetime], object]] = {}
