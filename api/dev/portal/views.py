from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.clickjacking import xframe_options_sameorigin
from django.views.decorators.csrf import csrf_exempt
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from config.dates import get_today
from config.serializers import CamelCaseSerializer
from config.validation import validate_data
from dev.ecourts.directory import COURT_PREFIXES, ESTABLISHMENTS
from dev.ecourts.order_pdf import build_order_pdf
from dev.portal.actions import ACTIONS, PortalAlertError, get_open_case, get_order
from dev.portal.captcha import issue_captcha
from dev.portal.source_switch import is_source_enabled, set_source_enabled
from dev.views import DevView


class CourtSourceSerializer(CamelCaseSerializer):
    is_enabled = serializers.BooleanField()


class CourtSourceView(DevView):
    def get(self, request: Request) -> Response:
        return Response(CourtSourceSerializer({"is_enabled": is_source_enabled()}).data)

    def put(self, request: Request) -> Response:
        set_source_enabled(validate_data(CourtSourceSerializer, request.data)["is_enabled"])
        return self.get(request)


@csrf_exempt
@xframe_options_sameorigin
def handle_portal_request(request: HttpRequest) -> HttpResponse:
    """The portal has one URL, whose `p` parameter names the form or the action."""
    route = request.GET.get("p", "")
    if request.method == "POST":
        return JsonResponse(_run_action(request, route))
    template_name = "portal/cause_list_form.html" if route == "cause_list/index" else "portal/cnr_form.html"
    context = {"establishments": ESTABLISHMENTS, "court_prefixes": COURT_PREFIXES, "today": get_today()}
    return render(request, template_name, {**context, "captcha_html": issue_captcha(request)})


@xframe_options_sameorigin
def download_order(request: HttpRequest, source_ref: str) -> HttpResponse:
    try:
        stored = get_open_case(request)
        order = get_order(stored, source_ref)
    except PortalAlertError as error:
        return HttpResponse(str(error))
    order_fields = {"order_no": order.number, "order_date": order.date, "order_details": order.title}
    return HttpResponse(build_order_pdf(stored.record, order_fields), content_type="application/pdf")


def _run_action(request: HttpRequest, route: str) -> dict[str, str]:
    try:
        body = ACTIONS[route](request) if route in ACTIONS else {"errormsg": "Invalid Request"}
    except PortalAlertError as error:
        body = {"errormsg": str(error)}
    if "captcha_code" in request.POST:
        body["div_captcha"] = issue_captcha(request)
    return body
