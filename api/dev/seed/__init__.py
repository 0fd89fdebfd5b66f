from dev.seed.practice import seed_practice

__all__ = ["seed_practice"]
