from redloop.jobs.service import JobHandler
from redloop.walks.drafting.service import draft_report, record_draft_failure
from redloop.walks.media import FILE_DELETION_JOB_KIND, delete_discarded_files
from redloop.walks.progress import DRAFTING_JOB_KIND, TRANSCRIPTION_JOB_KIND
from redloop.walks.sending import REPORT_EMAIL_JOB_KIND, record_send_failure, send_report_email
from redloop.walks.transcription import record_transcription_failure, transcribe_narration

JOB_HANDLERS: dict[str, JobHandler] = {
    TRANSCRIPTION_JOB_KIND: JobHandler(transcribe_narration, record_transcription_failure),
    DRAFTING_JOB_KIND: JobHandler(draft_report, record_draft_failure),
    REPORT_EMAIL_JOB_KIND: JobHandler(send_report_email, record_send_failure, is_idempotent=False),
    FILE_DELETION_JOB_KIND: JobHandler(delete_discarded_files),
}
