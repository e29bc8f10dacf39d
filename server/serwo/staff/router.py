from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from serwo.auth.actor import ANY_ROLE, OWNER_ROLE, CurrentActor
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page, PageQuery
from serwo.staff import service
from serwo.staff.schemas import UserCreate, UserResponse, UserUpdate

router = APIRouter(tags=["users"], dependencies=ANY_ROLE)

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("/users")
def list_users(
    session: SessionDependency, actor: CurrentActor, query: Annotated[PageQuery, Query()]
) -> Page[UserResponse]:
    return service.list_users(session, actor=actor, query=query)


@router.post("/users", status_code=201, dependencies=OWNER_ROLE)
def create_user(session: SessionDependency, request: UserCreate) -> UserResponse:
    return UserResponse.model_validate(service.create_user(session, request=request))


@router.get("/users/{userId}")
def get_user(session: SessionDependency, actor: CurrentActor, user_id: UserId) -> UserResponse:
    return service.get_user(session, actor=actor, user_id=user_id)


@router.patch("/users/{userId}", dependencies=OWNER_ROLE)
def update_user(session: SessionDependency, user_id: UserId, request: UserUpdate) -> UserResponse:
    user = service.update_user(session, user_id=user_id, request=request)
    return UserResponse.model_validate(user)
