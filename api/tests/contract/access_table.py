"""The status that each caller gets for a valid request. Every id in a path belongs to the owner."""

CALLERS = ["owner", "fellow", "revoked", "stranger", "anonymous"]

# fmt: off
EXPECTED_STATUSES = {
    #                                                        owner  fellow  revoked  stranger  anonymous
    "GET /cases/{case_id}":                                  (200,  200,    404,     404,      401),
    "PUT /cases/{case_id}":                                  (200,  403,    404,     404,      401),
    "DELETE /cases/{case_id}":                               (204,  403,    404,     404,      401),
    "POST /cases/{case_id}/refresh":                         (200,  403,    404,     404,      401),
    "POST /cases/{case_id}/acknowledge-date-change":         (204,  204,    404,     404,      401),
    "PUT /cases/{case_id}/business/{hearing_date}":          (200,  403,    404,     404,      401),
    "PUT /cases/{case_id}/notes/{hearing_date}":             (200,  403,    404,     404,      401),
    "DELETE /cases/{case_id}/notes/{hearing_date}":          (204,  403,    404,     404,      401),
    "PUT /cases/{case_id}/adjournments/{hearing_date}":      (200,  403,    404,     404,      401),
    "DELETE /cases/{case_id}/adjournments/{hearing_date}":   (204,  403,    404,     404,      401),
    "PUT /cases/{case_id}/clients/{client_id}":              (200,  403,    404,     404,      401),
    "DELETE /cases/{case_id}/clients/{client_id}":           (204,  403,    404,     404,      401),
    "POST /cases/{case_id}/messages":                        (201,  403,    404,     404,      401),
    "POST /cases/{case_id}/shares":                          (201,  403,    404,     404,      401),
    "DELETE /cases/{case_id}/shares/{share_id}":             (204,  403,    404,     404,      401),
    "POST /cases/{case_id}/judgments/{judgment_id}/fetch":   (200,  200,    404,     404,      401),
    "POST /cases/{case_id}/judgments/{judgment_id}/file":    (200,  403,    404,     404,      401),
    "POST /cases/{case_id}/files":                           (201,  403,    404,     404,      401),
    "GET /files/{key}":                                      (200,  200,    404,     404,      401),
    "HEAD /files/{key}":                                     (200,  200,    404,     404,      401),
    "DELETE /files/{key}":                                   (204,  403,    404,     404,      401),
    "DELETE /me/passkeys/{passkey_id}":                      (204,  404,    404,     404,      401),
    # The body has the id of the owner's case.
    "POST /cases":                                           (200,  409,    409,     409,      401),

    # The caller's own account, and public court data.
    "GET /cases":                                            (200,  200,    200,     200,      401),
    "GET /me":                                               (200,  200,    200,     200,      401),
    "PUT /me":                                               (200,  200,    200,     200,      401),
    "DELETE /me":                                            (204,  204,    204,     204,      401),
    "PUT /me/push-token":                                    (204,  204,    204,     204,      401),
    "POST /me/auto-sms-request":                             (200,  200,    200,     200,      401),
    "GET /me/passkeys":                                      (200,  200,    200,     200,      401),
    "POST /me/passkeys/options":                             (200,  200,    200,     200,      401),
    "GET /notifications":                                    (200,  200,    200,     200,      401),
    "POST /notifications/acknowledge":                       (204,  204,    204,     204,      401),
    "POST /auth/signout":                                    (204,  204,    204,     204,      401),
    "POST /imports":                                         (200,  200,    200,     200,      401),
    "POST /cases/preview":                                   (200,  200,    200,     200,      401),
    "POST /cause-lists":                                     (200,  200,    200,     200,      401),
    "GET /directory/states":                                 (200,  200,    200,     200,      401),
    "GET /directory/districts":                              (200,  200,    200,     200,      401),
    "GET /directory/complexes":                              (200,  200,    200,     200,      401),
    "GET /directory/courts":                                 (200,  200,    200,     200,      401),

    # Public.
    "GET /s/{token}":                                        (200,  200,    200,     200,      200),
    "GET /health":                                           (200,  200,    200,     200,      200),
    "GET /.well-known/apple-app-site-association":           (200,  200,    200,     200,      200),
    "GET /.well-known/assetlinks.json":                      (200,  200,    200,     200,      200),
    "POST /auth/code":                                       (204,  204,    204,     204,      204),
    "POST /auth/passkey/options":                            (200,  200,    200,     200,      200),

    # These requests lack the code, credential or signature, for which a session token is no substitute.
    "POST /auth/verify":                                     (400,  400,    400,     400,      400),
    "POST /auth/passkey/verify":                             (400,  400,    400,     400,      400),
    "POST /me/passkeys":                                     (400,  400,    400,     400,      401),
    "GET /webhooks/whatsapp":                                (403,  403,    403,     403,      403),
    "POST /webhooks/whatsapp":                               (403,  403,    403,     403,      403),
}
# fmt: on
