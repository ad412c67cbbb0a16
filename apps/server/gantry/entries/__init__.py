"""What comments, log entries and crisis entries have in common: append-only text with media."""
