"""Synthetic portal pages. Their markup is invalid in the same ways as the portal's."""

from pathlib import Path

PAGES_DIRECTORY = Path(__file__).parent / "pages"

PENDING_CNR = "KAMS020004482022"
DISPOSED_CNR = "KAMS030000772024"
PENDING_CASE_PAGE = (PAGES_DIRECTORY / "pending_case.html").read_text(encoding="utf-8")
DISPOSED_CASE_PAGE = (PAGES_DIRECTORY / "disposed_case.html").read_text(encoding="utf-8")
BUSINESS_PAGE = (PAGES_DIRECTORY / "business.html").read_text(encoding="utf-8")
CAUSE_LIST_PAGE = (PAGES_DIRECTORY / "cause_list.html").read_text(encoding="utf-8")
