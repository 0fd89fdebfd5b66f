from django.urls import path

from accounts import views
from accounts.passkeys import views as passkey_views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/passkey/options", passkey_views.AuthenticationOptionsView.as_view()),
    path("auth/passkey/verify", passkey_views.PasskeyVerificationView.as_view()),
    path("me/push-token", views.PushTokenView.as_view()),
    path("me/auto-sms-request", views.AutoSmsRequestView.as_view()),
    path("me/passkeys", passkey_views.PasskeyListView.as_view()),
    path("me/passkeys/options", passkey_views.RegistrationOptionsView.as_view()),
    path("me/passkeys/<uuid:passkey_id>", passkey_views.PasskeyDetailView.as_view()),
    path(".well-known/apple-app-site-association", passkey_views.AppleAssociationView.as_view()),
    path(".well-known/assetlinks.json", passkey_views.AndroidAssociationView.as_view()),
]
