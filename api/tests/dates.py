from datetime import date

DECEMBER_2 = date(2024, 12, 2)
JANUARY_6 = date(2025, 1, 6)
JANUARY_20 = date(2025, 1, 20)
FEBRUARY_10 = date(2025, 2, 10)
MARCH_3 = date(2025, 3, 3)
