import pytest

from gantry.core.time import get_current_time


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    """A heartbeat is due only when a test moves the time, however slow the machine is."""
    time_machine.move_to(get_current_time(), tick=False)
