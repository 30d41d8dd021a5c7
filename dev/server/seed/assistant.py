from dev.server.seed.context import SeedContext, get_past_time
from dev.server.stand_ins.assistant_script import (
    SAMPLE_NOTICE,
    describe_address_reasoning,
    describe_address_switches,
)
from dev.server.stand_ins.web import SAMPLE_RESULT
from redloop.models.assistant import (
    CompanyMemory,
    Conversation,
    ConversationMessage,
    MemoryKind,
    MessageRole,
    WebSearchStatus,
)

# Author and text, by kind.
MEMORIES = {
    MemoryKind.STANDARD: [
        ("dana", "Write each module’s address on its cover plate."),
        ("dana", "Load a NAC to no more than 80% of its rating."),
        ("luis", "Pull 16 AWG red FPLP for SLC loops and 14 AWG for NACs."),
        ("luis", "Leave dust covers on smoke detectors until the final clean."),
        ("mia", "Wire every SLC as Class A."),
    ],
    MemoryKind.AHJ_NOTE: [
        ("dana", "Boise (sample note): have the record of completion on site before the final."),
        ("luis", "Meridian (sample note): the inspector asks for a red lock on the panel breaker."),
        ("dana", "Nampa (sample note): book the acceptance test five working days ahead."),
    ],
}

BATTERY_ANSWER = """You need **15.3 Ah**, so fit **18 Ah** batteries.

| Load | Current | Time | Capacity |
| --- | --- | --- | --- |
| Standby | 0.5 A | 24 h | 12.00 Ah |
| Alarm | 3 A | 5 min | 0.25 Ah |

That uses the 1.25 factor of NFPA 72-2022; earlier editions use 1.20. Which edition has your AHJ \
adopted?"""


def seed_assistant(context: SeedContext) -> None:
    for kind, entries in MEMORIES.items():
        context.session.add_all(
            CompanyMemory(
                company_id=context.users[author_key].company_id,
                author_id=context.users[author_key].id,
                kind=kind,
                text=text,
                created_at=get_past_time(-4 - 6 * index, 10, 15 + 7 * index),
            )
            for index, (author_key, text) in enumerate(entries)
        )
    address_answer = ConversationMessage(
        text=f"{describe_address_switches(37)}\n\n"
        "Your company standard also calls for the address on the cover plate.",
        thinking=describe_address_reasoning(37),
        thinking_seconds=4,
        sources=[{"title": SAMPLE_RESULT.title, "url": SAMPLE_RESULT.url}],
        web_search=WebSearchStatus.SUCCEEDED,
        created_at=get_past_time(0, 9, 40),
    )
    question = "Which DIP switches give me address 37?"
    _add_conversation(context, "Module address 37", question, address_answer)
    battery_answer = ConversationMessage(
        text=BATTERY_ANSWER,
        thinking="Adding 24 hours of standby to 5 minutes of alarm, then applying the factor.",
        thinking_seconds=3,
        created_at=get_past_time(-2, 14, 5),
    )
    question = "What batteries do I need for 0.5 A standby and 3 A in alarm?"
    _add_conversation(context, "Garage panel batteries", question, battery_answer)


def _add_conversation(
    context: SeedContext, title: str, question_text: str, answer: ConversationMessage
) -> None:
    user = context.users["luis"]
    conversation = Conversation(
        company_id=user.company_id, user_id=user.id, title=title, updated_at=answer.created_at
    )
    context.session.add(conversation)
    context.session.flush()
    question = ConversationMessage(
        role=MessageRole.USER, text=question_text, created_at=answer.created_at
    )
    answer.role = MessageRole.ASSISTANT
    answer.text += f"\n\n{SAMPLE_NOTICE}"
    for position, message in enumerate([question, answer]):
        message.conversation_id = conversation.id
        message.position = position
        context.session.add(message)
