from pydantic import Field

from cochonnet.core.schemas import Schema
from cochonnet.modules.notifications.models import Platform


class DeviceRegistration(Schema):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$", description="The APNs or FCM device token")
    platform: Platform
    locale: str = Field(
        default="en", max_length=64, pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]+)*$", description="A BCP 47 tag"
    )
