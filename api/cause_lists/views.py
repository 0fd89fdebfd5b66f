from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from cause_lists import fetching
from cause_lists.serializers import (
    CauseListPageSerializer,
    CauseListQuerySerializer,
    CauseListSerializer,
    CourtComplexSerializer,
    CourtSerializer,
    DirectoryEntrySerializer,
    DistrictQuerySerializer,
    EstablishmentQuerySerializer,
    StateQuerySerializer,
)
from config.validation import validate_data

CAUSE_LIST_REQUEST = PolymorphicProxySerializer(
    component_name="CauseListLookup",
    serializers=[CauseListQuerySerializer, CauseListPageSerializer],
    resource_type_field_name=None,
)


class StateListView(APIView):
    @extend_schema(responses=DirectoryEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the states and union territories."""
        states = fetching.fetch_states(get_request_user(request))
        return Response(DirectoryEntrySerializer(states, many=True).data)


class DistrictListView(APIView):
    @extend_schema(parameters=[StateQuerySerializer], responses=DirectoryEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the districts of a state."""
        query = validate_data(StateQuerySerializer, request.query_params)
        districts = fetching.fetch_districts(get_request_user(request), **query)
        return Response(DirectoryEntrySerializer(districts, many=True).data)


class CourtComplexListView(APIView):
    @extend_schema(parameters=[DistrictQuerySerializer], responses=CourtComplexSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the court complexes of a district, each with its establishments."""
        query = validate_data(DistrictQuerySerializer, request.query_params)
        complexes = fetching.fetch_court_complexes(get_request_user(request), **query)
        return Response(CourtComplexSerializer(complexes, many=True).data)


class CourtListView(APIView):
    @extend_schema(parameters=[EstablishmentQuerySerializer], responses=CourtSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the courts of an establishment."""
        query = validate_data(EstablishmentQuerySerializer, request.query_params)
        courts = fetching.fetch_courts(get_request_user(request), **query)
        return Response(CourtSerializer(courts, many=True).data)


class CauseListView(APIView):
    @extend_schema(request=CAUSE_LIST_REQUEST, responses=CauseListSerializer)
    def post(self, request: Request) -> Response:
        """Return a court's cause list, which has no rows until it is published. 422 means that `pageHtml` has none."""
        if isinstance(request.data, dict) and "pageHtml" in request.data:
            cause_list = fetching.parse_supplied_cause_list(**validate_data(CauseListPageSerializer, request.data))
        else:
            query = validate_data(CauseListQuerySerializer, request.data)
            cause_list = fetching.fetch_cause_list(get_request_user(request), **query)
        return Response(CauseListSerializer(cause_list).data)
