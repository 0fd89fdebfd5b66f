import os
from urllib.parse import urlsplit

from dev.environment import load_dev_environment

load_dev_environment()
# Redis database 0 belongs to the dev server and 2 to the end-to-end tests.
os.environ["REDIS_URL"] = urlsplit(os.environ["REDIS_URL"])._replace(path="/1").geturl()

from dev.settings import *
from dev.settings import REST_FRAMEWORK

REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
# A test has a court source only through the `fake_ecourts` fixture.
ECOURTS_API_URL = ""
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
