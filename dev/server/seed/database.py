from sqlalchemy import select

from dev.server.seed.accounts import seed_accounts
from dev.server.seed.assistant import seed_assistant
from dev.server.seed.context import SeedContext
from dev.server.seed.daily_logs import seed_daily_logs
from dev.server.seed.markers import seed_markers
from dev.server.seed.plans import seed_plans
from dev.server.seed.project_tasks import seed_tasks
from dev.server.seed.projects import seed_projects
from dev.server.seed.rfis import seed_rfis
from dev.server.seed.walks import seed_walks
from dev.server.seed.wiki import seed_wiki
from redloop.models.accounts import Company
from redloop.runtime import Runtime

# In dependency order.
SEED_FUNCTIONS = [
    seed_plans,
    seed_markers,
    seed_tasks,
    seed_rfis,
    seed_daily_logs,
    seed_wiki,
    seed_assistant,
    seed_walks,
]


def seed_database(runtime: Runtime) -> None:
    """Fill an empty database in one transaction; leave any other unchanged."""
    with runtime.session_factory.begin() as session:
        if session.scalar(select(Company.id).limit(1)):
            return
        users = seed_accounts(session)
        context = SeedContext(runtime, session, users, seed_projects(session, users))
        for seed_feature in SEED_FUNCTIONS:
            seed_feature(context)
            session.flush()
