"""A valid request to a route, written with placeholders.

`{walk_id}` is an existing record of a tenant, and `{new_walk_id}` is an unused id for one.
`{title}` and `{text}` are text of up to 200 and 10,000 characters.
"""

import json
import re
from dataclasses import dataclass, field

from redloop.models.accounts import UserRole

PLACEHOLDER = re.compile(r"\{(\w+)\}")

ALL_ROLES = frozenset(UserRole)
NO_ROLES = frozenset()
ADMIN = frozenset({UserRole.ADMIN})
LEAD_OR_PM = frozenset({UserRole.LEAD, UserRole.PM})
PM_OR_ADMIN = frozenset({UserRole.PM, UserRole.ADMIN})
ALL_BUT_TECH = ALL_ROLES - {UserRole.TECH}


@dataclass(frozen=True)
class RouteExample:
    request_line: str
    body: dict | None = None
    # The roles that may send it about their own records, and about a coworker's if that differs.
    roles: frozenset = ALL_ROLES
    coworker_roles: frozenset | None = None
    files: dict = field(default_factory=dict)

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def is_office(self):
        return " /office" in self.request_line

    @property
    def placeholders(self):
        return sorted(set(PLACEHOLDER.findall(self.request_line + json.dumps(self.body))))

    def build_request(self, values):
        """Return the keyword arguments of `Client.request`."""
        body = fill_placeholders(self.body, values)
        encoding = "data" if self.is_office or self.files else "json"
        url = fill_placeholders(self.request_line.split()[1], values)
        return {"method": self.method, "url": url, encoding: body, "files": self.files or None}


def fill_placeholders(template, values):
    match template:
        case str():
            return template.format_map(values)
        case list():
            return [fill_placeholders(item, values) for item in template]
        case dict():
            return {key: fill_placeholders(item, values) for key, item in template.items()}
    return template
