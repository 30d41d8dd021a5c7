from pathlib import Path

from hypothesis import settings

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in sorted(FIXTURES_DIRECTORY.glob("*.py"))]

settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
settings.load_profile("seeded")
