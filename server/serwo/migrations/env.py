from alembic import context

from serwo.core.database import get_engine
from serwo.core.models import Base
from serwo.migrations import import_models

import_models()
engine = context.config.attributes.get("engine") or get_engine()

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
