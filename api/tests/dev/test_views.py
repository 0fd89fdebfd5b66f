from datetime import UTC, datetime

from dev.jobs import JOBS
from dev.messages import record_message


def test_messages_are_filtered_and_newest_first(anonymous_client):
    record_message("email", "meera@example.com", "first")
    record_message("push", "meera@example.com", "other channel")
    record_message("email", "arjun@example.com", "other recipient")
    record_message("email", "meera@example.com", "second")

    response = anonymous_client.get("/dev/messages?channel=email&to=Meera@example.com")

    assert response.json() == [
        {"channel": "email", "to": "meera@example.com", "text": "second"},
        {"channel": "email", "to": "meera@example.com", "text": "first"},
    ]


def test_email_backend_records_and_prints_sign_in_code(anonymous_client, settings, capsys, monkeypatch):
    settings.EMAIL_BACKEND = "dev.email_backend.RecordingEmailBackend"
    monkeypatch.setattr("secrets.randbelow", lambda _: 4821)

    anonymous_client.post("/auth/code", {"email": "meera@example.com"})

    assert "004821" in anonymous_client.get("/dev/messages").json()[0]["text"]
    assert capsys.readouterr().out == "email to meera@example.com: Your Peshi sign-in code is 004821\n"


def test_put_user_sets_auto_sms_enabled(anonymous_client, api_client, user):
    anonymous_client.put(f"/dev/users/{user.email.upper()}", {"autoSmsEnabled": True})

    assert api_client.get("/me").json()["autoSmsEnabled"] is True


def test_job_runs_as_of_given_instant(anonymous_client, monkeypatch):
    instants = []
    monkeypatch.setitem(JOBS, "record_instant", instants.append)

    anonymous_client.post("/dev/jobs/record_instant", {"now": "2027-01-11T18:00:00+05:30"})

    assert instants == [datetime(2027, 1, 11, 12, 30, tzinfo=UTC)]


def test_job_defaults_to_current_instant(anonymous_client, monkeypatch, time_machine):
    time_machine.move_to("2027-01-11T04:00Z", tick=False)
    instants = []
    monkeypatch.setitem(JOBS, "record_instant", instants.append)

    anonymous_client.post("/dev/jobs/record_instant")

    assert instants == [datetime(2027, 1, 11, 4, tzinfo=UTC)]


def test_unknown_job_returns_404(anonymous_client):
    assert anonymous_client.post("/dev/jobs/unknown").status_code == 404
