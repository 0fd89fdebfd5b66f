from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.models import Group
from django.core.exceptions import ValidationError
from django.db.models import F
from django.forms import ModelForm
from django.http import HttpRequest

from accounts.models import User
from accounts.throttles import AdminSignInThrottle


class ThrottledAuthenticationForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        if not AdminSignInThrottle().allow_request(self.request, view=None):
            raise ValidationError("Too many tries. Try again in an hour.")
        return super().clean()


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    readonly_fields = ["email", "name", "created_at", "auto_sms_requested_at"]
    fields = [*readonly_fields, "auto_sms_enabled"]
    list_display = [*readonly_fields, "auto_sms_enabled"]
    list_filter = ["auto_sms_enabled", ("auto_sms_requested_at", admin.EmptyFieldListFilter)]
    ordering = [F("auto_sms_requested_at").desc(nulls_last=True), "email"]
    search_fields = ["email", "name"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # The confirmation page would list the account's cases and clients.
        return False

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm, change: bool) -> None:
        # Changing the flag answers the request, so that the user can ask again after it is switched off.
        if form.has_changed():
            obj.auto_sms_requested_at = None
            obj.save(update_fields=["auto_sms_enabled", "auto_sms_requested_at"])


admin.site.site_header = admin.site.site_title = "Peshi administration"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False
admin.site.login_form = ThrottledAuthenticationForm
admin.site.unregister(Group)
