"""The arguments of each tool. A class's docstring is the description that the model reads."""

from typing import ClassVar, Literal

from pydantic import BaseModel, Field, field_validator

from redloop.integrations.protocols import ChatJson
from redloop.wire import RequiredShortText, ShortText


class ToolArguments(BaseModel):
    tool_name: ClassVar[str]

    @field_validator("*", mode="before")
    @classmethod
    def replace_null(cls, value: object) -> object:
        # Models often send null for an argument that they mean to omit.
        return "" if value is None else value

    @classmethod
    def build_definition(cls) -> ChatJson:
        parameters = cls.model_json_schema()
        description = parameters.pop("description")
        function = {"name": cls.tool_name, "description": description, "parameters": parameters}
        return {"type": "function", "function": function}


class SearchWebArguments(ToolArguments):
    """Search the web for data sheets, manuals, codes and AHJ documents."""

    tool_name = "search_web"

    query: RequiredShortText


class ReadWebPageArguments(ToolArguments):
    """Read an HTML page or PDF whose exact URL search_web returned."""

    tool_name = "read_web_page"

    url: str
    keywords: ShortText = Field(default="", description="What to find in a long document.")


class SearchWikiArguments(ToolArguments):
    """Search the company wiki. Every word must match, so give one to three keywords."""

    tool_name = "search_wiki"

    query: RequiredShortText


class ListMarkersArguments(ToolArguments):
    """Count and list the project's devices. Without filters it shows the values in use."""

    tool_name = "list_markers"

    label: ShortText = ""
    sheet: ShortText = Field(default="", description="A sheet number.")
    circuit: ShortText = ""
    device_type: ShortText = Field(default="", description="Part of a device type.")
    location: ShortText = Field(default="", description="Part of a room name.")
    phase: Literal["", "not_started", "box_set", "wire_run", "trimmed", "done"] = ""
