from pathlib import Path

SAMPLES_DIRECTORY = Path(__file__).parents[2] / "dev" / "samples"
