from typing import Any

from rest_framework import serializers

from cases.mobile import parse_mobile
from config.errors import ApiError
from courts.cnr import parse_cnr

MAX_PAGE_HTML_BYTES = 2 * 1024 * 1024
MAX_CNR_INPUT_LENGTH = 100


class CnrField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        cnr = parse_cnr(text) if len(text) <= MAX_CNR_INPUT_LENGTH else None
        if cnr is None:
            raise serializers.ValidationError("A CNR has 16 letters and digits.")
        return cnr


class MobileField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        mobile = parse_mobile(super().to_internal_value(data))
        if mobile is None:
            raise serializers.ValidationError("Enter a 10-digit mobile number.")
        return mobile


class PageHtmlField(serializers.CharField):
    """A portal page. It can be blank, because an empty body is one of the portal's failures."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        page_html = super().to_internal_value(data)
        if len(page_html.encode(errors="replace")) > MAX_PAGE_HTML_BYTES:
            raise ApiError(413, "page_too_large", "This eCourts page is larger than 2 MB.")
        return page_html
