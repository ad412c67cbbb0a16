"""The centre's feed of alarms and alerts: how its batches are stored, and when it was last heard from."""
