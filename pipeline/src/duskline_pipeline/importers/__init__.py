"""Importers that replace default data with sources that need the internet."""
