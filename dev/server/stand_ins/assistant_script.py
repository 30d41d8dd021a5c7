"""What the scripted model says to the assistant's questions."""

from redloop.integrations.protocols import ChatEvent, ChatRequest, ContentDelta, ReasoningDelta


def build_script_events(request: ChatRequest) -> list[ChatEvent]:
    return [ReasoningDelta("No model is connected."), ContentDelta("This is a sample answer.")]
