from fastapi import APIRouter, Request

from app.api.client_address import get_client_address
from app.api.dependencies import ResourcesDep
from app.schemas.auth import (
    CodeRequest,
    CodeVerification,
    ForemanCredentials,
    ForemanGreeting,
    ForemanLinkQuery,
    MemberSession,
    Registration,
    VerificationResult,
)
from app.services.auth import foremen, login_codes, registration

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
def request_code(body: CodeRequest, request: Request, resources: ResourcesDep) -> None:
    login_codes.issue_code(resources, body, get_client_address(request))


@router.post("/verify")
def verify_code(
    body: CodeVerification, request: Request, resources: ResourcesDep
) -> VerificationResult:
    login_codes.consume_code(resources, body, get_client_address(request))
    return registration.sign_in_verified_email(resources, body.email)


@router.post("/register")
def register_company(body: Registration, resources: ResourcesDep) -> MemberSession:
    return registration.register_company(resources, body)


@router.post("/foreman-link")
def get_foreman_greeting(body: ForemanLinkQuery, resources: ResourcesDep) -> ForemanGreeting:
    return foremen.get_greeting(resources, body.link_token)


@router.post("/foreman")
def sign_in_foreman(body: ForemanCredentials, resources: ResourcesDep) -> MemberSession:
    return foremen.sign_in_foreman(resources, body)
