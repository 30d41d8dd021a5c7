from bs4 import BeautifulSoup


def select_elements(response, selector):
    return BeautifulSoup(response.text, "html.parser").select(selector)


def select_texts(response, selector):
    elements = select_elements(response, selector)
    return [" ".join(element.get_text(" ").split()) for element in elements]
