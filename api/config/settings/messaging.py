"""Settings of the SMS and WhatsApp gateways. Each one is optional."""

import environ

from config.settings.variables import read_dependent_variable

_env = environ.Env()

KANNEL_URL = _env.str("KANNEL_URL", "")
KANNEL_USERNAME = read_dependent_variable("KANNEL_USERNAME", required_by=KANNEL_URL)
KANNEL_PASSWORD = read_dependent_variable("KANNEL_PASSWORD", required_by=KANNEL_URL)
DLT_HEADER = read_dependent_variable("DLT_HEADER", required_by=KANNEL_URL)
DLT_ENTITY_ID = read_dependent_variable("DLT_ENTITY_ID", required_by=KANNEL_URL)
DLT_TEMPLATE_IDS = {
    "hearing": read_dependent_variable("DLT_HEARING_TEMPLATE_ID", required_by=KANNEL_URL),
    "status": read_dependent_variable("DLT_STATUS_TEMPLATE_ID", required_by=KANNEL_URL),
}
SMS_SENDER = _env.str("SMS_SENDER", "messaging.sms.kannel.KannelSmsSender" if KANNEL_URL else "")

WHATSAPP_API_URL = _env.str("WHATSAPP_API_URL", "")
WHATSAPP_PHONE_NUMBER_ID = read_dependent_variable("WHATSAPP_PHONE_NUMBER_ID", required_by=WHATSAPP_API_URL)
WHATSAPP_ACCESS_TOKEN = read_dependent_variable("WHATSAPP_ACCESS_TOKEN", required_by=WHATSAPP_API_URL)
WHATSAPP_APP_SECRET = read_dependent_variable("WHATSAPP_APP_SECRET", required_by=WHATSAPP_API_URL)
WHATSAPP_VERIFY_TOKEN = read_dependent_variable("WHATSAPP_VERIFY_TOKEN", required_by=WHATSAPP_API_URL)
WHATSAPP_GATEWAY = _env.str(
    "WHATSAPP_GATEWAY", "messaging.whatsapp.cloud_api.CloudApiGateway" if WHATSAPP_API_URL else ""
)
