import pytest


class FakePushSender:
    sent_pushes = []

    def send(self, user_id, message):
        self.sent_pushes.append((user_id, message))


@pytest.fixture
def sent_pushes(settings):
    """The `(user_id, PushMessage)` pairs sent during the test."""
    settings.PUSH_SENDER = "tests.notifications.fixtures.FakePushSender"
    FakePushSender.sent_pushes.clear()
    return FakePushSender.sent_pushes


def get_titles(sent_pushes):
    return [message.title for _, message in sent_pushes]
