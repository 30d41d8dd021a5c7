from uuid import UUID, uuid4, uuid5

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse

from redloop.access import load_project
from redloop.assistant import answers, questions, service
from redloop.assistant.dispatcher import CurrentDispatcher
from redloop.assistant.schemas import ConversationTitleInput, QuestionInput
from redloop.errors import ErrorCode
from redloop.forms import FormRejectedError, HtmlForm
from redloop.limits import MAX_ASSISTANT_SHEET_COUNT
from redloop.models.assistant import AssistantMode
from redloop.office.answer_stream import render_answer
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage
from redloop.plans.service import list_sheets
from redloop.projects.service import list_projects

QUESTION_ERROR_MESSAGES = {
    ErrorCode.LIMIT_EXCEEDED: "That’s too much to read at once. Pick fewer sheets or ask less.",
    ErrorCode.RATE_LIMITED: "That’s a lot of questions. Wait a few minutes, then ask again.",
    ErrorCode.RECORD_DELETED: "One of those sheets has been removed. Pick the sheets again.",
    ErrorCode.STATUS_CONFLICT: "The assistant is still answering. Wait for it, or stop it first.",
}

router = APIRouter(prefix="/assistant")


@router.get("/sheet-choices")
def show_sheet_choices(project_id: UUID, page: CurrentPage) -> Response:
    sheets = list_sheets(page.session, load_project(page.session, page.actor, project_id).id)
    return page.render_template("office/assistant/sheet_choices.html", sheets=sheets, sheet_ids=[])


@router.get("")
@router.get("/{conversation_id}")
def show_conversation(page: CurrentPage, conversation_id: UUID | None = None) -> Response:
    session, actor = page.session, page.actor
    detail = service.read_conversation(session, actor, conversation_id) if conversation_id else None
    scope = detail.conversation.model_dump(mode="json", by_alias=False) if detail else {}
    if "mode" in page.form.values:
        scope = {**page.form.values, "sheet_ids": page.form.values.getlist("sheet_ids")}
    projects_by_id = {str(project.id): project for project in list_projects(session, actor)}
    project = projects_by_id.get(scope.get("project_id", ""))
    return page.render_template(
        "office/assistant/conversation.html",
        is_configured=page.runtime.integrations.language_model is not None,
        conversations=service.list_conversations(session, actor),
        detail=detail,
        render_answer=render_answer,
        question_id=uuid4(),
        mode=scope.get("mode", AssistantMode.STANDARD),
        projects=projects_by_id.values(),
        selected_project=project,
        sheets=list_sheets(session, project.id) if project else [],
        sheet_ids=scope.get("sheet_ids", []),
    )


@router.post("")
@router.post("/{conversation_id}")
def ask_question(
    page: CurrentPage, dispatcher: CurrentDispatcher, conversation_id: UUID | None = None
) -> Response:
    with page.begin_submission(QUESTION_ERROR_MESSAGES) as session:
        question = _parse_question(page.form)
        # A new conversation takes its first question's id, so a second submit finds both.
        target_id = (
            conversation_id or service.create_conversation(session, page.actor, question.id).id
        )
        if questions.add_question(session, page.runtime, page.actor, target_id, question):
            dispatcher.start_answer(page.actor, question.answer_id)
        return _redirect_to_conversation(target_id)
    return show_conversation(page, conversation_id)


@router.post("/{conversation_id}/title")
def rename_conversation(conversation_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        title = page.form.parse_model(ConversationTitleInput).title
        service.rename_conversation(session, page.actor, conversation_id, title)
        return _redirect_to_conversation(conversation_id)
    return show_conversation(page, conversation_id)


@router.post("/{conversation_id}/delete")
def delete_conversation(conversation_id: UUID, page: CurrentPage) -> Response:
    service.delete_conversation(page.session, page.actor, conversation_id)
    return redirect_with_notice("/office/assistant", "Conversation deleted.")


@router.post("/{conversation_id}/messages/{message_id}/stop")
def stop_answer(
    conversation_id: UUID, message_id: UUID, page: CurrentPage, dispatcher: CurrentDispatcher
) -> Response:
    answer = answers.stop_answer(page.session, page.actor, conversation_id, message_id)
    dispatcher.emit_end_event(page.actor, answer)
    # The browser stays on the page, with any text typed so far, and the stream shows the result.
    return Response(status_code=204)


@router.post("/{conversation_id}/messages/{message_id}/retry")
def retry_answer(
    conversation_id: UUID, message_id: UUID, page: CurrentPage, dispatcher: CurrentDispatcher
) -> Response:
    with page.begin_submission(QUESTION_ERROR_MESSAGES) as session:
        # Derived from the old id, so a second submit repeats the first.
        answer_id = uuid5(message_id, "retry")
        if questions.replace_answer(
            session, page.runtime, page.actor, conversation_id, message_id, answer_id
        ):
            dispatcher.start_answer(page.actor, answer_id)
        return _redirect_to_conversation(conversation_id)
    return show_conversation(page, conversation_id)


def _parse_question(form: HtmlForm) -> QuestionInput:
    if form.values.get("mode") != AssistantMode.ADVANCED:
        return form.parse_model(QuestionInput, answer_id=uuid4(), project_id=None, sheet_ids=[])
    if not form.values.get("project_id"):
        raise FormRejectedError("Pick a project for Advanced mode.")
    sheet_ids = form.values.getlist("sheet_ids")
    if len(sheet_ids) > MAX_ASSISTANT_SHEET_COUNT:
        raise FormRejectedError(f"Pick up to {MAX_ASSISTANT_SHEET_COUNT} sheets.")
    return form.parse_model(QuestionInput, answer_id=uuid4(), sheet_ids=sheet_ids)


def _redirect_to_conversation(conversation_id: UUID) -> Response:
    return RedirectResponse(f"/office/assistant/{conversation_id}", status_code=303)
