from contextlib import contextmanager

from django.db import connection, transaction


@contextmanager
def roll_back_afterwards():
    """Undo the block's writes, so that several requests of one test each start from the same rows."""
    with transaction.atomic():
        yield
        # Foreign keys are deferred, so without a commit nothing else would check them.
        connection.check_constraints()
        transaction.set_rollback(True)
