from django.db import connection


def release_database_connection() -> None:
    """Return the connection to the pool before a slow network call. The next query takes one again.

    Django otherwise holds it until the response ends, so a few waiting requests would block every other.
    """
    if not connection.in_atomic_block:
        connection.close()
