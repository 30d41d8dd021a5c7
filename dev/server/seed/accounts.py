"""The companies and test logins."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from dev.server.seed.context import SAMPLES_DIRECTORY, TIME_ZONE
from redloop.auth.passwords import hash_password
from redloop.models.accounts import Company, User, UserRole

TEST_PASSWORD = "redloop-dev-password"


@dataclass(frozen=True)
class SeedLogin:
    email: str
    name: str
    role: UserRole
    description: str


TEST_LOGINS = [
    SeedLogin("luis@northline.example", "Luis Ortega", UserRole.LEAD, "Lead"),
    SeedLogin("sam@northline.example", "Sam Kerr", UserRole.TECH, "Tech"),
    SeedLogin("dana@northline.example", "Dana Whitfield", UserRole.PM, "Project manager"),
    SeedLogin("erin@northline.example", "Erin Cole", UserRole.ADMIN, "Admin"),
    SeedLogin("noah@northline.example", "Noah Pratt", UserRole.TECH, "Tech with no projects"),
    SeedLogin("mia@summit.example", "Mia Novak", UserRole.LEAD, "Lead of a second company"),
    SeedLogin("owen@valley.example", "Owen Hart", UserRole.LEAD, "Lead of an inactive company"),
]


def seed_accounts(session: Session) -> dict[str, User]:
    companies_by_domain = {
        "northline.example": Company(
            name="Northline Fire",
            time_zone=TIME_ZONE.key,
            logo_png=(SAMPLES_DIRECTORY / "company-logo.png").read_bytes(),
            email_footer="Northline Fire · 410 Depot Street, Boise, ID\n(208) 555-0142",
        ),
        "summit.example": Company(name="Summit Alarm", time_zone="America/Denver"),
        "valley.example": Company(name="Valley Life Safety", active=False),
    }
    password_hash = hash_password(TEST_PASSWORD)
    users = {}
    for login in TEST_LOGINS:
        local_part, domain = login.email.split("@")
        users[local_part] = User(
            company=companies_by_domain[domain],
            name=login.name,
            email=login.email,
            role=login.role,
            password_hash=password_hash,
        )
    session.add_all(users.values())
    session.flush()
    return users
