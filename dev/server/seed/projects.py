from sqlalchemy.orm import Session

from redloop.models.accounts import User
from redloop.models.projects import Project, ProjectAssignment
from redloop.versioning import begin_project_write

CONTACTS = [
    {"name": "Priya Nair", "email": "priya@nair-engineering.example", "role": "Engineer"},
    {"name": "Tom Becker", "email": "tom@becker-builds.example", "role": "GC superintendent"},
    {"name": "Joan Wells", "email": "joan@wells-architects.example", "role": "Architect"},
]

# Name, city, PM and team. Foundry Lofts has no PM; Municipal Hangar 4 gets no markers.
PROJECTS = [
    ("Cedar Ridge Medical", "Boise", "dana", ["luis", "sam", "dana", "erin"]),
    ("Harbor Point Garage", "Meridian", "dana", ["luis", "sam", "dana"]),
    ("Foundry Lofts", "Boise", None, ["luis", "sam"]),
    ("Municipal Hangar 4", "Nampa", "dana", ["luis", "sam", "dana"]),
    ("Union Depot", "Denver", None, ["mia"]),
]


def seed_projects(session: Session, users: dict[str, User]) -> dict[str, Project]:
    projects = {}
    for name, site_city, pm_key, team_keys in PROJECTS:
        team = [users[key] for key in team_keys]
        project = Project(
            company_id=team[0].company_id,
            name=name,
            site_city=site_city,
            pm_user_id=users[pm_key].id if pm_key else None,
            contacts=CONTACTS,
        )
        session.add(project)
        session.flush()
        session.add_all(ProjectAssignment(project_id=project.id, user_id=user.id) for user in team)
        begin_project_write(session, project.id)
        projects[name] = project
    return projects
