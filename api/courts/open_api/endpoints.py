from typing import NamedTuple


class Endpoint(NamedTuple):
    method: str
    path: str


TOKEN = Endpoint("POST", "oauth2/token")
RECORD = Endpoint("GET", "dc-cnr-api/cnr")
STATUS = Endpoint("POST", "dc-current-status-api/currentStatus")
BUSINESS = Endpoint("GET", "dc-show-business-api/showBusiness")
# The misspelling is the gateway's.
ORDER = Endpoint("GET", "dc-oreder-api/order")
STATES = Endpoint("GET", "dc-state-api/state")
DISTRICTS = Endpoint("GET", "dc-district-api/district")
COURT_COMPLEXES = Endpoint("GET", "dc-court-complex-api/courtComplex")
COURTS = Endpoint("GET", "dc-court-list-api/courtList")
CAUSE_LIST = Endpoint("GET", "dc-causelist-api/causelist")
