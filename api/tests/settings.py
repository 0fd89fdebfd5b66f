from dev.settings import *  # noqa: F403
