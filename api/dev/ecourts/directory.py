"""An invented court directory."""

from typing import NamedTuple

from courts.errors import CaseNotFoundError


class District(NamedTuple):
    state_code: int
    state_name: str
    code: int
    name: str


class Establishment(NamedTuple):
    district: District
    complex_name: str
    town: str
    designation: str

    @property
    def name(self) -> str:
        return f"Prl. {self.designation}, {self.town}"


MYSURU = District(29, "Karnataka", 577, "Mysuru")
MANDYA = District(29, "Karnataka", 573, "Mandya")
BENGALURU = District(29, "Karnataka", 572, "Bengaluru")
WAYANAD = District(32, "Kerala", 590, "Wayanad")
KAMRUP_METRO = District(18, "Assam", 322, "Kamrup Metro")

ESTABLISHMENTS = {
    "ASKM01": Establishment(KAMRUP_METRO, "District Court Complex", "Guwahati", "District and Sessions Judge"),
    "KABC01": Establishment(BENGALURU, "City Civil Court Complex", "Bengaluru", "City Civil and Sessions Judge"),
    "KAMD01": Establishment(MANDYA, "District Court Complex", "Mandya", "District and Sessions Judge"),
    "KAMS01": Establishment(MYSURU, "District Court Complex", "Mysuru", "District and Sessions Judge"),
    "KAMS02": Establishment(MYSURU, "District Court Complex", "Mysuru", "Senior Civil Judge"),
    "KAMS03": Establishment(MYSURU, "District Court Complex", "Mysuru", "Civil Judge and JMFC"),
    "KAMS04": Establishment(MYSURU, "Family Court Complex", "Mysuru", "Judge, Family Court"),
    "KAMS05": Establishment(MYSURU, "Nanjangud Court Complex", "Nanjangud", "Civil Judge and JMFC"),
    "KLWD01": Establishment(WAYANAD, "District Court Complex", "Kalpetta", "District and Sessions Judge"),
}

# Every establishment has the same three courts.
COURT_PREFIXES = {"1": "Prl.", "2": "I Addl.", "3": "II Addl."}
JUDGE_NAMES = ("Sri Raghuveer Kotian", "Smt. Nalini Hegade", "Sri Imtiyaz Belvadi", "Smt. Sharada Kulgod")


def get_establishment(code: str) -> Establishment:
    if code not in ESTABLISHMENTS:
        raise CaseNotFoundError(f"no establishment with code={code}")
    return ESTABLISHMENTS[code]


def get_court_name(establishment: Establishment, court_number: str) -> str:
    return f"{COURT_PREFIXES.get(court_number, 'Addl.')} {establishment.designation}"


def get_judge_name(establishment_code: str, court_number: str) -> str:
    return JUDGE_NAMES[(int(establishment_code[-2:]) + int(court_number)) % len(JUDGE_NAMES)]
