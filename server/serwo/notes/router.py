from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from serwo.auth.actor import ANY_ROLE, CurrentActor
from serwo.core.clock import OccurredAt
from serwo.core.database import SessionDependency
from serwo.core.pagination import Page
from serwo.core.records import get_record
from serwo.core.routing import CommittingRouter
from serwo.notes import service
from serwo.notes.models import Note
from serwo.notes.schemas import NoteCreate, NoteQuery, NoteResponse, NoteUpdate

router = CommittingRouter(tags=["notes"], dependencies=ANY_ROLE)

NoteId = Annotated[UUID, Path(alias="noteId")]


@router.get("/notes")
def list_notes(
    session: SessionDependency, query: Annotated[NoteQuery, Query()]
) -> Page[NoteResponse]:
    return service.list_notes(session, query=query)


@router.post("/notes", status_code=201)
def create_note(
    session: SessionDependency, actor: CurrentActor, request: NoteCreate, occurred_at: OccurredAt
) -> NoteResponse:
    note = service.create_note(session, actor=actor, request=request, occurred_at=occurred_at)
    return NoteResponse.model_validate(note)


@router.get("/notes/{noteId}")
def get_note(session: SessionDependency, note_id: NoteId) -> NoteResponse:
    return NoteResponse.model_validate(get_record(session, Note, note_id))


@router.patch("/notes/{noteId}")
def update_note(
    session: SessionDependency, actor: CurrentActor, note_id: NoteId, request: NoteUpdate
) -> NoteResponse:
    note = service.update_note(session, actor=actor, note_id=note_id, request=request)
    return NoteResponse.model_validate(note)
