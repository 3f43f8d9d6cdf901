"""These are `async` only to avoid a thread switch: they do no I/O."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.errors import ApiError, ErrorCode
from app.resources import Resources
from app.services.context import Caller
from app.services.tokens import decode_session_token


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(resources: ResourcesDep, bearer: BearerDep) -> Caller:
    if bearer is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the Authorization header is missing")
    return Caller(resources, decode_session_token(resources.settings, bearer.credentials))


CallerDep = Annotated[Caller, Depends(get_caller)]
