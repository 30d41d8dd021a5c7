"""What the scripted model says to the assistant's questions. Its tool calls really run."""

import json
import re

from redloop.integrations.protocols import (
    ChatEvent,
    ChatRequest,
    ContentDelta,
    FunctionCall,
    ReasoningDelta,
)

SAMPLE_NOTICE = "*Sample answer from a script. No language model is connected.*"
ADDRESS_QUESTION = re.compile(r"\b(slc|dip|address\w*)\b", re.IGNORECASE)
ADDRESS_NUMBER = re.compile(r"\b(?:address|to|for)\s+(\d{1,3})\b", re.IGNORECASE)
EXAMPLE_ADDRESS = 37
SWITCH_COUNT = 8


def build_script_events(request: ChatRequest) -> list[ChatEvent]:
    content = [message for message in request.messages if message["role"] == "user"][-1]["content"]
    question = content if isinstance(content, str) else content[-1]["text"]
    results = [message["content"] for message in request.messages if message["role"] == "tool"]
    if ADDRESS_QUESTION.search(question):
        return _script_address(question, request.messages[0]["content"], results)
    if any(tool["function"]["name"] == "list_markers" for tool in request.tools):
        return _script_device_count(results)
    return _script_wiki_search(question, results)


def describe_address_reasoning(address: int) -> str:
    values = " + ".join(str(value) for value in reversed(_map_switch_values(address).values()))
    return (
        f"The switches are binary weighted, and {address} is {values}. "
        "Checking which end is switch 1."
    )


def describe_address_switches(address: int) -> str:
    values_by_switch = _map_switch_values(address)
    *first_switches, last_switch = switches = list(map(str, values_by_switch))
    if first_switches:
        switch_list = f"switches **{', '.join(first_switches)} and {last_switch}**"
    else:
        switch_list = f"switch **{last_switch}**"
    return (
        f"Turn on {switch_list}. Leave the rest off.\n\n"
        f"| Switch | {' | '.join(switches)} |\n"
        f"| --- |{' --- |' * len(switches)}\n"
        f"| **Value** | {' | '.join(map(str, values_by_switch.values()))} |"
    )


def _script_address(question: str, instructions: str, results: list[str]) -> list[ChatEvent]:
    numbers = map(int, ADDRESS_NUMBER.findall(question))
    addresses = [number for number in numbers if 0 < number < 2**SWITCH_COUNT]
    address = addresses[0] if addresses else EXAMPLE_ADDRESS
    if not results:
        search = _build_call("search_web", query="monitor module DIP switch SLC address")
        return [ReasoningDelta(describe_address_reasoning(address)), search]
    url_match = re.search(r"^https?://\S+", results[0], re.MULTILINE)
    if url_match and len(results) == 1:
        return [_build_call("read_web_page", url=url_match[0])]
    paragraphs = [] if addresses else [f"Take address {address} as an example."]
    paragraphs.append(describe_address_switches(address))
    if "cover plate" in instructions:
        paragraphs.append("Your company standard also calls for the address on the cover plate.")
    return _build_answer(*paragraphs)


def _script_device_count(results: list[str]) -> list[ChatEvent]:
    if not results:
        reasoning = "The device list is exact, so I will use it instead of counting symbols."
        return [ReasoningDelta(reasoning), _build_call("list_markers")]
    counts_line = results[0].splitlines()[1].removeprefix("By device_type:")
    counts = re.findall(r" ([^;]+) = (\d+)", counts_line)
    if not counts:
        return _build_answer("This project has no devices yet.")
    rows = "\n".join(f"| {device_type} | {count} |" for device_type, count in counts)
    return _build_answer(
        f"The whole project has **{sum(int(count) for _, count in counts)} devices**.",
        f"| Device | Count |\n| --- | --- |\n{rows}",
    )


def _script_wiki_search(question: str, results: list[str]) -> list[ChatEvent]:
    if not results:
        keyword = max(re.findall(r"\w{1,40}", question), key=len, default="wiring")
        reasoning = "The company may have its own procedure for this, so the wiki comes first."
        return [ReasoningDelta(reasoning), _build_call("search_wiki", query=keyword)]
    titles = re.findall(r"^Article: (.+)", results[0], re.MULTILINE)
    return _build_answer(
        f"See **{titles[0]}** in your wiki." if titles else "I found nothing on this in your wiki.",
        "I can’t confirm a figure for it. Check the manufacturer’s sheet, and the edition of "
        "NFPA 72 that your AHJ has adopted.",
    )


def _map_switch_values(address: int) -> dict[int, int]:
    return {index + 1: 2**index for index in range(SWITCH_COUNT) if address & 2**index}


def _build_call(name: str, **arguments: str) -> FunctionCall:
    return FunctionCall(f"call_{name}", name, json.dumps(arguments))


def _build_answer(*paragraphs: str) -> list[ChatEvent]:
    return [ContentDelta("\n\n".join([*paragraphs, SAMPLE_NOTICE]))]
