from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def call_concurrently(function, thread_count):
    """Call `function` once in each thread and return the results. Needs `django_db(transaction=True)`."""
    barrier = Barrier(thread_count)

    def call_function(_):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(call_function, range(thread_count)))
