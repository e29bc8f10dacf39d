from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, OWNER_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page, PageQuery
from serwo.core.routing import CommittingRouter
from serwo.staff import passwords, queries, service
from serwo.staff.schemas import (
    PasswordChange,
    PasswordRequest,
    ProfileUpdate,
    UserCreate,
    UserResponse,
    UserUpdate,
)

router = CommittingRouter(tags=["users"], dependencies=ANY_ROLE)

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/users")
def list_users(
    session: SessionDependency, actor: CurrentActor, query: Annotated[PageQuery, Query()]
) -> Page[UserResponse]:
    return queries.list_users(session, actor=actor, query=query)


@router.post("/users", status_code=201, dependencies=OWNER_ROLE)
def create_user(session: SessionDependency, request: UserCreate) -> UserResponse:
    user = service.create_user(session, request=request)
    return queries.get_user(session, user_id=user.id)


@router.get("/users/{userId}")
def get_user(session: SessionDependency, actor: CurrentActor, user_id: UserId) -> UserResponse:
    return queries.redact_user(queries.get_user(session, user_id=user_id), actor=actor)


@router.patch("/users/{userId}", dependencies=OWNER_ROLE)
def update_user(session: SessionDependency, user_id: UserId, request: UserUpdate) -> UserResponse:
    service.update_user(session, user_id=user_id, request=request)
    return queries.get_user(session, user_id=user_id)


@router.post("/users/{userId}/invitation", dependencies=OWNER_ROLE)
def resend_invitation(session: SessionDependency, user_id: UserId) -> UserResponse:
    service.resend_invitation(session, user_id=user_id)
    return queries.get_user(session, user_id=user_id)


@router.post("/users/{userId}/password", dependencies=OWNER_ROLE)
def set_user_password(
    session: SessionDependency, actor: CurrentActor, user_id: UserId, request: PasswordRequest
) -> UserResponse:
    passwords.set_user_password(session, actor=actor, user_id=user_id, password=request.password)
    return queries.get_user(session, user_id=user_id)


@router.get("/profile")
def get_profile(session: SessionDependency, actor: CurrentActor) -> UserResponse:
    return queries.get_user(session, user_id=actor.user_id)


@router.patch("/profile")
def update_profile(
    session: SessionDependency, actor: CurrentActor, request: ProfileUpdate
) -> UserResponse:
    service.update_profile(session, user_id=actor.user_id, request=request)
    return queries.get_user(session, user_id=actor.user_id)


@router.post("/profile/password")
def change_own_password(
    session: SessionDependency, actor: CurrentActor, request: PasswordChange
) -> UserResponse:
    passwords.change_own_password(session, actor=actor, request=request)
    return queries.get_user(session, user_id=actor.user_id)
