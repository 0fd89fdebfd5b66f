from django.http import HttpRequest
from django.template.loader import render_to_string
from django.utils.crypto import get_random_string

CAPTCHA_LENGTH = 6
CAPTCHA_ALPHABET = "abcdefhkmnprstuvwxy23456789"
SESSION_KEY = "portal_captcha"


def issue_captcha(request: HttpRequest) -> str:
    """Return the HTML of a new CAPTCHA. It is SVG text, so that a test can type it as the advocate would."""
    code = request.session[SESSION_KEY] = get_random_string(CAPTCHA_LENGTH, CAPTCHA_ALPHABET)
    return render_to_string("portal/captcha.html", {"code": code})


def has_valid_captcha(request: HttpRequest) -> bool:
    return request.POST.get("captcha_code", "").lower() == request.session.get(SESSION_KEY)
