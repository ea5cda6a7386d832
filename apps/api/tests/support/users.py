from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest

from cochonnet.modules.users.models import Provider, User
from cochonnet.modules.users.service import create_session_token


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    display_name: str
    headers: dict[str, str]


@pytest.fixture
def create_user(database, settings):
    """Create a signed-in user. Keyword arguments are columns of User."""

    async def create(display_name="Marius", **columns):
        async with database.session_factory.begin() as session:
            user = User(
                **{"provider": Provider.GOOGLE, "subject": uuid4().hex, **columns}, display_name=display_name
            )
            session.add(user)
            await session.flush()
            token = await create_session_token(session, user_id=user.id, secret_key=settings.secret_key)
        return SignedInUser(user.id, display_name, {"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
async def user(create_user):
    return await create_user("Marius")


@pytest.fixture
async def other_user(create_user):
    return await create_user("Fanny")


@pytest.fixture
def block_user(client):
    return lambda blocker, blocked_id: client.put(f"/me/blocks/{blocked_id}", headers=blocker.headers)
