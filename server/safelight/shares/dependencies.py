from typing import Annotated

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from safelight.services import ServicesDependency
from safelight.shares.identifiers import ID_PATTERN
from safelight.shares.repository import ShareState

ShareIdPath = Annotated[str, Path(alias="id", pattern=ID_PATTERN)]
ObjectIdPath = Annotated[str, Path(alias="objectId", pattern=ID_PATTERN)]

# A share that is gone answers 410 with or without a credential, so the service raises the 401.
bearer_scheme = HTTPBearer(scheme_name="ownerSecret", auto_error=False)


async def get_owner_secret(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str | None:
    return credentials.credentials if credentials else None


OwnerSecret = Annotated[str | None, Depends(get_owner_secret)]


async def authenticate_owner(
    share_id: ShareIdPath, owner_secret: OwnerSecret, services: ServicesDependency
) -> ShareState:
    return await services.shares.authenticate_owner(share_id, owner_secret)


AuthenticatedShare = Annotated[ShareState, Depends(authenticate_owner)]
