from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from tests.accounts.factories import UserFactory
from tests.accounts.fake_authenticator import USER_PRESENT, FakeAuthenticator

FINGERPRINT = ":".join(["FB"] * 32)


@pytest.fixture
def authenticator(api_client):
    authenticator = FakeAuthenticator()
    assert register_passkey(api_client, authenticator).status_code == 201
    return authenticator


def create_attestation(client, authenticator):
    return authenticator.create_attestation(client.post("/me/passkeys/options").json())


def register_passkey(client, authenticator):
    return client.post("/me/passkeys", {"credential": create_attestation(client, authenticator), "name": "Pixel 8"})


def create_assertion(authenticator):
    return authenticator.create_assertion(APIClient().post("/auth/passkey/options").json())


def post_assertion(credential):
    return APIClient().post("/auth/passkey/verify", {"credential": credential})


def test_registration_options_require_discoverable_credential(api_client):
    options = api_client.post("/me/passkeys/options").json()

    assert options["authenticatorSelection"]["residentKey"] == "required"


def test_signs_in_without_email(authenticator, user):
    response = post_assertion(create_assertion(authenticator))

    assert response.json()["user"]["email"] == user.email
    assert APIClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {response.json()['token']}").status_code == 200


def test_accepts_android_origin(authenticator, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [FINGERPRINT]
    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"

    assert post_assertion(create_assertion(authenticator)).status_code == 200


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("flags", USER_PRESENT),
        ("private_key", FakeAuthenticator().private_key),
    ],
)
def test_rejects_assertion_with_wrong_attribute(authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert post_assertion(create_assertion(authenticator)).json()["code"] == "passkey_invalid"


def test_rejects_replayed_assertion(authenticator):
    assertion = create_assertion(authenticator)

    assert [post_assertion(assertion).status_code for _ in range(2)] == [200, 400]


def test_rejects_expired_challenge(authenticator, time_machine):
    time_machine.move_to("2027-01-11T04:00Z", tick=False)
    assertion = create_assertion(authenticator)
    time_machine.shift(timedelta(minutes=5))

    assert post_assertion(assertion).json()["code"] == "passkey_invalid"


def test_registration_requires_user_verification(api_client):
    authenticator = FakeAuthenticator()
    authenticator.flags = USER_PRESENT

    assert register_passkey(api_client, authenticator).json()["code"] == "passkey_invalid"


def test_registration_rejects_challenge_of_another_user(api_client, create_api_client):
    credential = create_attestation(create_api_client(UserFactory()), FakeAuthenticator())

    assert api_client.post("/me/passkeys", {"credential": credential}).json()["code"] == "passkey_invalid"


def test_registration_rejects_credential_of_another_user(authenticator, create_api_client):
    assert register_passkey(create_api_client(UserFactory()), authenticator).status_code == 409


@pytest.mark.parametrize("name", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "AAAA", "é", None, {}])
def test_registration_rejects_malformed_response(api_client, name, value):
    credential = create_attestation(api_client, FakeAuthenticator())
    credential["response"][name] = value

    assert api_client.post("/me/passkeys", {"credential": credential}).status_code == 400


def test_lists_only_own_passkeys(authenticator, api_client, create_api_client):
    register_passkey(create_api_client(UserFactory()), FakeAuthenticator())

    passkeys = api_client.get("/me/passkeys").json()

    assert [(passkey["name"], passkey["lastUsedAt"]) for passkey in passkeys] == [("Pixel 8", None)]


def test_deleted_passkey_cannot_sign_in(authenticator, api_client, user):
    api_client.delete(f"/me/passkeys/{user.passkeys.get().id}")

    assert post_assertion(create_assertion(authenticator)).json()["code"] == "passkey_unknown"


def test_cannot_delete_passkey_of_another_user(authenticator, create_api_client, user):
    response = create_api_client(UserFactory()).delete(f"/me/passkeys/{user.passkeys.get().id}")

    assert response.status_code == 404


def test_passkeys_are_unavailable_without_rp_id(anonymous_client, settings):
    settings.PASSKEY_RP_ID = ""

    assert anonymous_client.post("/auth/passkey/options").json()["code"] == "passkeys_unavailable"


def test_serves_apple_association(anonymous_client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.com.peshi"]}}


def test_serves_android_association(anonymous_client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [FINGERPRINT]

    response = anonymous_client.get("/.well-known/assetlinks.json")

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.peshi",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]
