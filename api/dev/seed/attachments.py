"""The files of one seeded case."""

import uuid
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw

from cases.models import Case
from dev.ecourts.order_pdf import build_text_pdf
from files.attachments import add_attachment

CNR = "KAMS020044812022"
PARAGRAPHS_BY_FILE_NAME = {
    "Vakalatnama.pdf": ["VAKALATNAMA", "The plaintiff appoints Meera Rao, Advocate, to appear and act in this suit."],
    "Plaint.pdf": ["PLAINT UNDER ORDER VII RULE 1", "The plaintiff seeks specific performance of the sale agreement."],
}


def seed_attachments() -> None:
    case = Case.objects.get(cnr=CNR)
    for name, paragraphs in PARAGRAPHS_BY_FILE_NAME.items():
        add_attachment(case.id, uuid.uuid4(), SimpleUploadedFile(name, build_text_pdf([paragraphs]), "application/pdf"))
    add_attachment(case.id, uuid.uuid4(), SimpleUploadedFile("Survey sketch.png", _draw_survey_sketch(), "image/png"))


def _draw_survey_sketch() -> bytes:
    image = Image.new("RGB", (1200, 900), "cornsilk")
    drawing = ImageDraw.Draw(image)
    drawing.polygon([(280, 170), (900, 130), (960, 640), (240, 690)], fill="darkseagreen", outline="black", width=8)
    drawing.text((600, 410), "Sy. No. 114/2", fill="black", anchor="mm", font_size=64)
    drawing.text((600, 790), "Bogadi Road", fill="black", anchor="mm", font_size=48)
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
