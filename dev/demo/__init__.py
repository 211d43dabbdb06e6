"""The demo practice, Harbor Eye Care. Every person in it is fictional."""
