"""Records carry users' names, so after a rename phones must pull that user's records again."""

from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from redloop.jobs.service import JobClaim, JobHandler, begin_job_transaction, complete_job
from redloop.models.accounts import User
from redloop.models.projects import Project
from redloop.runtime import Runtime
from redloop.sync.service import COLLECTIONS
from redloop.versioning import begin_project_write

USER_RENAME_JOB_KIND = "user_rename"


def restamp_user_records(runtime: Runtime, claim: JobClaim) -> None:
    """Use one transaction per project, so that no two projects are locked at once."""
    with runtime.session_factory() as session:
        company_id = session.get_one(User, claim.subject_id).company_id
        project_ids = session.scalars(select(Project.id).filter_by(company_id=company_id)).all()
    for project_id in project_ids:
        with begin_job_transaction(runtime, claim) as session:
            _restamp_project_records(session, project_id, claim.subject_id)
    with complete_job(runtime, claim):
        pass


def _restamp_project_records(session: Session, project_id: UUID, user_id: UUID) -> None:
    version = begin_project_write(session, project_id)
    session.execute(
        update(Project).filter_by(id=project_id, pm_user_id=user_id).values(details_version=version)
    )
    for model, _schema in COLLECTIONS.values():
        user_conditions = [
            foreign_key.parent == user_id
            for foreign_key in model.__table__.foreign_keys
            if foreign_key.column.table is User.__table__
        ]
        if user_conditions:
            rows = update(model).where(model.project_id == project_id, or_(*user_conditions))
            session.execute(rows.values(version=version))


JOB_HANDLERS = {USER_RENAME_JOB_KIND: JobHandler(restamp_user_records)}
