from uuid import UUID

from redloop.models.media import MediaKind
from redloop.wire import WireModel


class MediaFileRecord(WireModel):
    id: UUID
    kind: MediaKind


class MediaUploadFields(WireModel):
    """The text fields of the multipart body."""

    id: UUID
    project_id: UUID
    kind: MediaKind


class MediaReceipt(WireModel):
    remote_key: UUID
