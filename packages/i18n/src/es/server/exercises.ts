import type { Translation } from '../../catalogue'

export const exercises: Translation<'exercises'> = {
  speaking: {
    A: {
      point: 'Con tu nivel ({{level}}), lo que mejor funciona son los turnos cortos sobre un tema preparado.',
      first: 'Prepara cinco frases sencillas y dos preguntas sobre {{subject}}.',
      together: 'Luego habla con {{partner}} cinco minutos en cada idioma, y pide las correcciones solo al terminar.',
      alone: 'Luego dilas en voz alta cada día, hasta que no necesites tus notas.',
    },
    B: {
      point: 'Con tu nivel ({{level}}), el siguiente paso es seguir hablando aunque te falte una palabra.',
      first: 'Cuenta durante tres minutos una anécdota sobre {{subject}}, y describe las palabras que no sepas.',
      together: 'Pide a {{partner}} que te escuche sin interrumpir y que te haga dos correcciones al final.',
      alone: 'Grábate, busca las palabras que te han faltado y cuéntala otra vez.',
    },
    C: {
      point: 'Con tu nivel ({{level}}), se trata sobre todo de ganar naturalidad.',
      first: 'Elige una cuestión polémica sobre {{subject}} y defiende la postura que no es la tuya.',
      together: 'Después, pide a {{partner}} que te señale tres cosas que en su idioma se dirían de otra manera.',
      alone: 'Graba dos versiones, una coloquial y otra formal, y compara tus palabras.',
    },
  },
  writing: {
    A: {
      point: 'Con tu nivel ({{level}}), escribir un poco cada día ayuda más que un texto largo.',
      first: 'Escribe tres frases cortas sobre tu día o sobre {{subject}}.',
      together: 'Envíaselas a {{partner}} y pide una sola corrección cada vez.',
      alone: 'Guárdalas en tu diario y añade las palabras nuevas a una lista de vocabulario.',
    },
    B: {
      point: 'Con tu nivel ({{level}}), lo más útil es escribir un texto y luego mejorarlo.',
      first: 'Una vez por semana, escribe unas 100 palabras de opinión sobre {{subject}}.',
      together:
        'Pide a {{partner}} que marque los dos errores más importantes y vuelve a escribirlo. Ofrécele lo mismo.',
      alone: 'Relee el texto al día siguiente y revisa una sola cosa, por ejemplo los verbos.',
    },
    C: {
      point: 'Con tu nivel ({{level}}), el siguiente paso es el estilo y el tono.',
      first: 'Escribe dos veces el mismo texto breve sobre {{subject}}: como correo formal y como mensaje informal.',
      together: 'Pregunta a {{partner}} qué expresiones son correctas pero suenan raras. Ofrécele lo mismo.',
      alone: 'Compáralos con textos reales de cada tipo y guarda cinco expresiones que te gusten.',
    },
  },
  listening: {
    A: {
      point: 'Con tu nivel ({{level}}), basta con captar algunas palabras clave.',
      first: 'Escucha tres veces un vídeo fácil de un minuto sobre {{subject}} y apunta las palabras que reconozcas.',
      together: 'Luego pide a {{partner}} que describa despacio una foto durante un minuto, y dile qué has entendido.',
      alone: 'Luego vuelve a verlo con subtítulos y compruébalas.',
    },
    B: {
      point: 'Con tu nivel ({{level}}), es el momento de acostumbrarte a la velocidad normal.',
      first:
        'Escucha cinco minutos de un pódcast sobre {{subject}}: una vez para la idea general y otra para los detalles.',
      together: 'Luego cuenta a {{partner}} lo que has oído y pregúntale por lo que se te ha escapado.',
      alone: 'Luego resúmelo en tres frases en tu diario.',
    },
    C: {
      point:
        'Con tu nivel ({{level}}), el verdadero reto son los acentos, el humor y las conversaciones rápidas en grupo.',
      first: 'Mira una comedia o un debate sobre {{subject}}, sin subtítulos.',
      together: 'Enseña a {{partner}} dos momentos que no hayas entendido y pregúntale qué hay detrás.',
      alone: 'Transcribe palabra por palabra un minuto difícil y compruébalo con los subtítulos.',
    },
  },
  reading: {
    A: {
      point: 'Con tu nivel ({{level}}), lo mejor es empezar por textos muy cortos con imágenes.',
      first: 'Busca una publicación breve sobre {{subject}} y consulta como mucho cinco palabras.',
      together: 'Luego léela con {{partner}} y guarda esas palabras en tu vocabulario.',
      alone: 'Guarda esas palabras en tu vocabulario y vuelve a leerla dos días después.',
    },
    B: {
      point: 'Con tu nivel ({{level}}), ya puedes leer textos reales sin conocer todas las palabras.',
      first: 'Lee cada semana un artículo sobre {{subject}}, la primera vez sin diccionario.',
      together: 'Luego cuenta a {{partner}} la idea principal y pregúntale por tres expresiones nuevas.',
      alone: 'Luego anota la idea principal en tu diario y guarda tres expresiones nuevas.',
    },
    C: {
      point: 'Con tu nivel ({{level}}), lo interesante es lo que se dice entre líneas.',
      first: 'Lee dos artículos de opinión sobre {{subject}} que se contradigan.',
      together: 'Luego comenta el tono con {{partner}} y pregúntale por las referencias culturales.',
      alone: 'Anota en tu diario dónde hay ironía o se dan por sabidas referencias culturales.',
    },
  },
  anyLevel: {
    vocabulary: {
      first: 'Elige diez palabras por semana, por ejemplo sobre {{subject}}, y guarda cada una con una frase tuya.',
      together:
        'Úsalas la próxima vez que hables con {{partner}}. En el chat, mantén pulsada una palabra para guardarla.',
      alone: 'Repásalas al día siguiente y otra vez al cabo de una semana.',
    },
    grammar: {
      first: 'Elige un punto para la semana, lee la regla y aplícala en cinco frases sobre {{subject}}.',
      together: 'Pide a {{partner}} que corrija solo ese punto y que te dé ejemplos en vez de reglas.',
      alone: 'Luego busca la misma forma en un texto real y compara.',
    },
    pronunciation: {
      first: 'Busca una grabación corta sobre {{subject}} y repítela frase por frase, imitando la entonación.',
      together: 'Luego dísela a {{partner}} y pregúntale qué sonido deberías trabajar primero.',
      alone: 'Luego grábate, compara y elige un sonido para la semana.',
    },
  },
}
