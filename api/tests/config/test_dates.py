from datetime import date

from config.dates import get_today


def test_today_starts_at_midnight_in_kolkata(time_machine):
    time_machine.move_to("2027-01-11T18:30Z")

    assert get_today() == date(2027, 1, 12)
