"""Imports every model, so that `metadata` describes the whole schema."""

import gantry.alarms.models
import gantry.alerts.models
import gantry.auth.models
import gantry.comments.models
import gantry.core.sync
import gantry.crisis.models
import gantry.events.models
import gantry.feed.models
import gantry.logbook.models
import gantry.mail.models
import gantry.media.models
import gantry.traffic.models  # noqa: F401
from gantry.core.models import Base

metadata = Base.metadata
