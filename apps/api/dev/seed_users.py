from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.users.models import Provider, User
from cochonnet.modules.users.service import register_user

# The app's test logins use these subjects.
TEST_LOGIN_NAMES = {"marius": "Marius", "fanny": "Fanny", "cesar": "César"}

OTHER_SAMPLE_NAMES = (
    "Honorine, Jean-Luc, Amina, Dédé, Chloé, Karim, Mireille, Paulo, Inès, Gérard, Léa, Yannick, Odette, "
    "Mehdi, Camille, Toine, Sylvie, Hugo, Nadia, Raymond, Manon, Bastien, Colette, Idriss, Élodie, Marcel, "
    "Sanne, Somchai, Maëlle, Tom, Giulia, Fernand, Aïcha, Lucien, Greta, Rémi, Josette"
)


async def seed_users(session: AsyncSession) -> list[User]:
    """Return the sample users, test logins first, creating those that are missing."""
    other_names = {f"sample-{index}": name for index, name in enumerate(OTHER_SAMPLE_NAMES.split(", "))}
    return [
        await register_user(session, provider=Provider.GOOGLE, subject=subject, suggested_name=name)
        for subject, name in (TEST_LOGIN_NAMES | other_names).items()
    ]
