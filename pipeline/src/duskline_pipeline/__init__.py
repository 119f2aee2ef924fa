"""Builds the data that ships inside Duskline."""
