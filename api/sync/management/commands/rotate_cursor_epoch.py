from typing import Any

from django.core.management.base import BaseCommand

from sync.cursor import rotate_epoch


class Command(BaseCommand):
    help = "Invalidate all pull cursors, so that devices send their data again. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"The cursor epoch is now {rotate_epoch()}.")
